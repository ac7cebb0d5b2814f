"""An API client for tests. Each `send_*` method returns the response; the others assert success."""

import json
from uuid import uuid4

from django.test import Client

from accounts.models import Account
from accounts.services import create_auth_session

DATE = "2024-03-10"
CHANGED_AT = "2024-03-10T12:00:00.000Z"
LATER_CHANGED_AT = "2024-03-10T13:00:00.000Z"


def generate_id():
    return str(uuid4())


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert get_error(response) == (422, "validation_failed")
    return response.json()["fields"]


def assert_success(response):
    assert response.status_code < 300, response.content
    return response


class ApiClient:
    def __init__(self, access_token=None):
        self.access_token = access_token
        self.member_id = None

    def send(self, method, path, body=None, **extra):
        content = "" if body is None else json.dumps(body)
        return self.send_binary(method, path, content, "application/json", **extra)

    def send_binary(self, method, path, content, content_type="application/octet-stream", **extra):
        headers = {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        return Client().generic(method, path, content, content_type, headers=headers, **extra)

    def send_join(self, invite_code, **extra):
        return self.send("POST", "/family/join", {"invite_code": invite_code}, **extra)

    def send_member_update(self, **fields):
        return self.send("PATCH", f"/members/{self.member_id}", fields)

    def send_book_create(self, **fields):
        body = {"id": generate_id(), "member_id": self.member_id, "title": "Matilda"}
        return self.send("POST", "/books", body | fields)

    def send_book_update(self, book_id, **fields):
        return self.send("PATCH", f"/books/{book_id}", {"member_id": self.member_id} | fields)

    def send_status_change(self, book_id, status, **fields):
        body = {
            "member_id": self.member_id,
            "status": status,
            "read_index": 0,
            "date": DATE,
            "changed_at": CHANGED_AT,
        }
        return self.send("PUT", f"/books/{book_id}/state", body | fields)

    def send_position(self, book_id, **fields):
        body = {
            "member_id": self.member_id,
            "read_index": 0,
            "date": DATE,
            "changed_at": CHANGED_AT,
            "progress_pct": 10,
        }
        return self.send("PUT", f"/books/{book_id}/position", body | fields)

    def send_log_create(self, book_id, **fields):
        body = {
            "id": generate_id(),
            "member_id": self.member_id,
            "book_id": book_id,
            "date": DATE,
            "seconds": 1200,
            "source": "manual",
            "read_index": 0,
            "changed_at": CHANGED_AT,
        }
        return self.send("POST", "/logs", body | fields)

    def send_log_update(self, log_id, **fields):
        body = {"member_id": self.member_id, "changed_at": LATER_CHANGED_AT}
        return self.send("PATCH", f"/logs/{log_id}", body | fields)

    def send_log_delete(self, log_id, member_id=None):
        return self.send("DELETE", f"/logs/{log_id}?member_id={member_id or self.member_id}")

    def create_family(self, name):
        response = assert_success(self.send("POST", "/family", {"name": name}))
        self.member_id = response.json()["member_id"]

    def join_family_of(self, owner):
        response = assert_success(self.send_join(owner.get_invite_code()))
        self.member_id = response.json()["member_id"]

    def remove_member(self, member):
        assert_success(self.send("DELETE", f"/members/{member.member_id}"))

    def create_book(self, **fields):
        book_id = generate_id()
        assert_success(self.send_book_create(id=book_id, **fields))
        return book_id

    def delete_book(self, book_id):
        assert_success(self.send("DELETE", f"/books/{book_id}"))

    def change_status(self, book_id, status, **fields):
        assert_success(self.send_status_change(book_id, status, **fields))

    def create_log(self, book_id, **fields):
        log_id = generate_id()
        assert_success(self.send_log_create(book_id, id=log_id, **fields))
        return log_id

    def get_page(self, cursor=""):
        return assert_success(self.send("GET", f"/sync?cursor={cursor}")).json()

    def get_pages(self, cursor=""):
        pages = [self.get_page(cursor)]
        while pages[-1]["has_more"]:
            pages.append(self.get_page(pages[-1]["cursor"]))
        return pages

    def get_cursor(self):
        return self.get_pages()[-1]["cursor"]

    def get_rows(self, table):
        return [row for page in self.get_pages() for row in page["rows"][table]]

    def get_row(self, table, row_id):
        [row] = [row for row in self.get_rows(table) if row["id"] == row_id]
        return row

    def get_state(self, book_id):
        return self.get_row("reading_states", f"{self.member_id}:{book_id}")

    def get_invite_code(self):
        return self.get_rows("families")[0]["invite_code"]


def create_user(display_name):
    account = Account.objects.create(email=f"{uuid4()}@example.com", display_name=display_name)
    return ApiClient(create_auth_session(account=account).access_token)


def create_child_profile(guardian):
    """Return the id of a new child profile in the family of `guardian`."""
    child_id = generate_id()
    assert_success(guardian.send("POST", "/children", {"id": child_id, "display_name": "Pip"}))
    return child_id
