from unittest.mock import patch

import pytest
from django.test import Client

from tests.support import get_error

pytestmark = pytest.mark.django_db


def post_raw_body(client, body, content_type="application/json"):
    return client.post("/auth/signin", body, content_type=content_type)


def test_health_succeeds_without_a_token(anonymous):
    assert anonymous.send("GET", "/health").status_code == 204


@pytest.mark.parametrize("path", ["/missing", "/health/", "/books/not-a-uuid"])
def test_an_unknown_path_is_a_json_404(anonymous, path):
    assert get_error(anonymous.send("GET", path)) == (404, "not_found")


def test_an_unsupported_method_is_a_json_405(anonymous):
    assert get_error(anonymous.send("PUT", "/health")) == (405, "method_not_allowed")


def test_an_unknown_host_is_a_json_400(client):
    response = client.get("/health", headers={"Host": "other.example"})
    assert get_error(response) == (400, "malformed_request")


def test_an_unexpected_exception_is_a_json_500_without_its_details():
    with patch("core.views.HealthView.get", side_effect=RuntimeError("internal detail")):
        response = Client(raise_request_exception=False).get("/health")
    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Unexpected server error",
        "fields": {},
    }


@pytest.mark.parametrize("body", ["{", "[]", "null", '{"email": NaN}', b'{"email": "\xff"}'])
def test_a_body_that_is_not_a_json_object_is_malformed(client, body):
    assert get_error(post_raw_body(client, body)) == (400, "malformed_request")


def test_a_form_body_is_malformed(client):
    response = post_raw_body(client, "email=a", "application/x-www-form-urlencoded")
    assert get_error(response) == (400, "malformed_request")


@pytest.mark.parametrize("depth", [20, 900, 100_000])
def test_deeply_nested_json_is_malformed(client, depth):
    body = '{"email": ' + "[" * depth + "]" * depth + "}"
    assert get_error(post_raw_body(client, body)) == (400, "malformed_request")


def test_a_body_over_one_megabyte_is_too_large(client):
    body = '{"email": "' + "a" * 1024 * 1024 + '"}'
    assert get_error(post_raw_body(client, body)) == (413, "request_too_large")


def test_responses_are_not_cacheable(owner):
    assert owner.send("GET", "/sync")["Cache-Control"] == "no-store"
