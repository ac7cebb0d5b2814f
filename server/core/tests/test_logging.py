import logging
from io import StringIO

import pytest
from django.test import Client

from files.tests.support import upload_file
from reviews import views
from reviews.tests.support import create_review, publish_item, send_public_request


@pytest.fixture
def log():
    """Collects the output of the configured handler."""
    [handler] = [handler for handler in logging.root.handlers if handler.name == "stderr"]
    output = StringIO()
    previous_stream = handler.setStream(output)
    yield output
    handler.setStream(previous_stream)


@pytest.fixture
def share_id(owner, book_id):
    return publish_item(owner, create_review(owner, book_id))


@pytest.fixture
def signed_path(owner, book_id):
    return owner.send("POST", f"/files/{upload_file(owner, book_id)}/url").json()["path"]


def test_the_access_log_has_the_route_instead_of_a_share_link(share_id, log):
    send_public_request(share_id)
    assert "127.0.0.1 GET /public/<str:share_id> 200" in log.getvalue()
    assert share_id not in log.getvalue()


def test_the_access_log_has_no_query(anonymous, signed_path, log):
    anonymous.send("HEAD", signed_path)
    assert "HEAD /files/<uuid:file_id> 200" in log.getvalue()
    assert "signature" not in log.getvalue()


def test_the_access_log_has_no_unknown_path(anonymous, log):
    anonymous.send("GET", "/mistyped-link")
    assert "GET - 404" in log.getvalue()


def test_the_access_log_has_the_client_ip_behind_a_proxy(settings, anonymous, log):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    anonymous.send("GET", "/health", HTTP_X_FORWARDED_FOR="192.0.2.1, 192.0.2.2")
    assert "192.0.2.2 GET /health 204" in log.getvalue()


def test_the_error_log_has_no_secrets(owner, share_id, signed_path, log, monkeypatch):
    def raise_error(*, share_id):
        raise RuntimeError(f"{share_id} {signed_path} {owner.access_token}")

    monkeypatch.setattr(views, "find_public_share", raise_error)
    Client(raise_request_exception=False).get(f"/public/{share_id}")

    secrets = [share_id, signed_path.partition("=")[2], owner.access_token]
    assert "RuntimeError" in log.getvalue()
    assert [secret for secret in secrets if secret in log.getvalue()] == []
