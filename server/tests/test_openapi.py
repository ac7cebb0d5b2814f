import pytest
import yaml
from django.core.management import call_command
from jsonschema import Draft202012Validator

from files.tests.samples import build_epub
from files.tests.support import upload_file
from reviews.tests.support import create_excerpt, create_review, publish_item, send_public_request
from tests.openapi import OPENAPI_DOCUMENT, OPERATIONS
from words.tests.support import save_word, send_word_review


def convert_to_json_schema(node):
    """Translate OpenAPI 3.0's `nullable`, and forbid properties that are not declared."""
    if isinstance(node, list):
        return [convert_to_json_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    schema = {key: convert_to_json_schema(value) for key, value in node.items()}
    if "properties" in schema:
        schema["additionalProperties"] = False
    return {"anyOf": [schema, {"type": "null"}]} if schema.get("nullable") else schema


def list_schema_errors(component_name, value):
    schema = {
        "$ref": f"#/components/schemas/{component_name}",
        "components": convert_to_json_schema(OPENAPI_DOCUMENT["components"]),
    }
    validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)
    return [error.message for error in validator.iter_errors(value)]


def test_the_committed_schema_matches_the_code(tmp_path):
    output_path = tmp_path / "openapi.yaml"
    call_command("spectacular", file=output_path, validate=True, fail_on_warn=True)
    assert yaml.safe_load(output_path.read_text()) == OPENAPI_DOCUMENT


@pytest.mark.parametrize("operation", OPERATIONS)
def test_every_operation_declares_its_errors(operation):
    assert {"4XX", "5XX"} <= OPERATIONS[operation]["responses"].keys()


def test_a_page_with_every_kind_of_row_matches_its_schema(owner, member):
    cursor = owner.get_cursor()
    owner.send("POST", "/family/invite-code")
    member.send_member_update(interests=["Space"])
    book_id = owner.create_book(isbn="9780142410370", page_count=240, authors=["Roald Dahl"])
    owner.create_log(book_id, pages_to=240)
    upload_file(owner, book_id, build_epub(), kind="epub")
    owner.send_position(book_id, audio={"track_id": upload_file(owner, book_id), "seconds": 1.5})
    publish_item(owner, create_review(owner, book_id))
    create_excerpt(owner, book_id)
    send_word_review(owner, save_word(owner, book_id))
    member.change_status(owner.create_book(), "want")
    owner.delete_book(owner.create_book())

    page = owner.get_page(cursor)

    assert all([*page["rows"].values(), page["tombstones"]]), "each table needs a sample row"
    assert list_schema_errors("SyncPage", page) == []


def test_an_error_matches_its_schema(owner):
    assert list_schema_errors("Error", owner.send_book_create(title="").json()) == []


def test_an_account_matches_its_schema(newcomer):
    assert list_schema_errors("Account", newcomer.send("GET", "/account").json()) == []


def test_a_public_share_matches_its_schema(owner, book_id):
    share_id = publish_item(owner, create_review(owner, book_id))
    assert list_schema_errors("PublicShare", send_public_request(share_id).json()) == []
