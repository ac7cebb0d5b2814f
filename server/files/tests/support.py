"""File requests for an `ApiClient`. Each `send_*` function returns the response."""

import hashlib
from pathlib import Path
from urllib.parse import urlencode

from django.conf import settings

from files.tests.samples import build_image, build_mp3
from tests.support import assert_success, generate_id


class Upload:
    def __init__(self, client, book_id, content, **query):
        self.client = client
        self.book_id = book_id
        self.content = content
        self.query = {
            "upload_id": generate_id(),
            "member_id": client.member_id or generate_id(),
            "size_bytes": len(content),
            "sha256": hashlib.sha256(content).hexdigest(),
            "file_name": "Chapter 1.mp3",
            "kind": "audio",
        } | query
        self.id = self.query["upload_id"]

    def send_chunk(self, start=0, end=None):
        query = urlencode(self.query | {"offset": start})
        path = f"/books/{self.book_id}/files?{query}"
        return self.client.send_binary("POST", path, self.content[start:end])

    def get_progress(self):
        return assert_success(self.send_chunk(0, 0)).json()


def upload_file(client, book_id, content=None, **query):
    upload = Upload(client, book_id, content or build_mp3(), **query)
    assert assert_success(upload.send_chunk()).json()["is_complete"]
    return upload.id


def send_track_update(client, track_id, **fields):
    return client.send("PATCH", f"/tracks/{track_id}", {"member_id": client.member_id} | fields)


def send_track_order(client, book_id, track_ids, **fields):
    body = {"member_id": client.member_id, "track_ids": track_ids}
    return client.send("PUT", f"/books/{book_id}/track-order", body | fields)


def send_file_delete(client, file_id, member_id=None):
    return client.send("DELETE", f"/files/{file_id}?member_id={member_id or client.member_id}")


def send_image(client, path, content=None, image_id=None):
    query = f"image_id={image_id or generate_id()}"
    return client.send_binary("PUT", f"{path}?{query}", content or build_image())


def upload_image(client, path, content=None):
    image_id = generate_id()
    assert_success(send_image(client, path, content, image_id))
    return image_id


def list_stored_files():
    return [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]
