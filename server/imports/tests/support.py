import csv
import io
from urllib.parse import urlencode

from imports.parsing import parse_file
from tests.support import assert_success

MATILDA_ISBN = "9780142410370"
GOODREADS_HEADER = (
    "Book Id,Title,Author,Author l-f,Additional Authors,ISBN,ISBN13,My Rating,Average Rating,"
    "Publisher,Binding,Number of Pages,Year Published,Original Publication Year,Date Read,"
    "Date Added,Bookshelves,Bookshelves with positions,Exclusive Shelf,My Review,Spoiler,"
    "Private Notes,Read Count,Owned Copies"
)
STORYGRAPH_HEADER = (
    "Title,Authors,Contributors,ISBN/UID,Format,Read Status,Date Added,Last Date Read,Dates Read,"
    "Read Count,Moods,Pace,Star Rating,Review,Tags,Owned?"
)


def write_csv(records, **dialect):
    output = io.StringIO()
    csv.writer(output, **{"lineterminator": "\n"} | dialect).writerows(records)
    return output.getvalue()


def build_export(header, defaults, rows):
    names = header.split(",")
    return write_csv([names, *([(defaults | row).get(name, "") for name in names] for row in rows)])


def build_goodreads_export(*rows, header=GOODREADS_HEADER):
    """Each row is a dict of the cells that differ from a finished, unrated Matilda."""
    defaults = {
        "Title": "Matilda",
        "Author": "Roald Dahl",
        "ISBN": '=""',
        "ISBN13": '=""',
        "My Rating": "0",
        "Date Read": "2024/03/10",
        "Exclusive Shelf": "read",
        "Owned Copies": "0",
    }
    return build_export(header, defaults, rows)


def build_storygraph_export(*rows):
    defaults = {"Title": "Matilda", "Authors": "Roald Dahl", "Read Status": "read", "Owned?": "No"}
    return build_export(STORYGRAPH_HEADER, defaults, rows)


def parse_rows(text, **options):
    return parse_file(text.encode(), **options).rows


def parse_row(text, **options):
    [row] = parse_rows(text, **options)
    return row


def send_import(client, content, **query):
    query_text = urlencode({"member_id": client.member_id} | query)
    return client.send_binary("POST", f"/imports?{query_text}", content)


def import_file(client, content, **query):
    reply = assert_success(send_import(client, content, **query)).json()
    assert reply["refusal"] is None
    return reply["summary"]
