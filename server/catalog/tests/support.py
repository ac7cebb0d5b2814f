import json
from urllib.parse import urlencode

from stdnum import ean

from catalog.records import CatalogRecord
from catalog.services import save_records
from tests.support import assert_success

ISBN = "9780804429573"
OTHER_ISBN = "9780306406157"


def generate_isbn(index):
    digits = f"979{index:09}"
    return digits + ean.calc_check_digit(digits)


def add_entry(title, *authors, is_starter=False, **fields):
    save_records(records=[CatalogRecord(title, authors, **fields)], is_starter=is_starter)


def add_titles(titles):
    save_records(records=[CatalogRecord(title) for title in titles], is_starter=False)


def add_editions(title, author, indexes):
    records = [CatalogRecord(title, (author,), generate_isbn(index)) for index in indexes]
    save_records(records=records, is_starter=False)


def send_search(client, query):
    return client.send("GET", f"/catalog/search?{urlencode({'query': query})}")


def search_entries(client, query):
    return assert_success(send_search(client, query)).json()["entries"]


def search_titles(client, query):
    return [entry["title"] for entry in search_entries(client, query)]


def format_dump_line(record_type, **document):
    columns = [f"/type/{record_type}", document.get("key", "/books/OL1M"), "1", "2020-01-01"]
    return "\t".join([*columns, json.dumps(document)])
