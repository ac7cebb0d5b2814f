"""Schemathesis sends valid and invalid requests for every operation to the WSGI application."""

import re

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, seed, settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from tests.authorization.targets import create_target
from tests.openapi import OPENAPI_PATH

EXAMPLES_PER_OPERATION = 10
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)
schema.app = application


@pytest.fixture(autouse=True)
def prepare_application(settings, stored_ids):
    """Keep requests from closing the test's connection.

    This runs after `stored_ids`, because Django's test client connects the signals again.
    """
    settings.ALLOWED_HOSTS = ["localhost", *settings.ALLOWED_HOSTS]
    settings.EMAIL_URL = "memorymail://"
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def stored_ids(owner, child_device):
    target = create_target(author=owner, owner=owner, child_id=child_device.member_id)
    return vars(target) | {"file_id": target.epub_file_id}


def insert_stored_ids(case, stored_ids):
    """A random id would end nearly every request at a 404, before the service runs."""
    if case.path.startswith("/children"):
        stored_ids = stored_ids | {"member_id": stored_ids["child_id"]}
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name in values.keys() & stored_ids.keys():
                if UUID_PATTERN.fullmatch(str(values[name])):
                    values[name] = stored_ids[name]


@schema.parametrize()
@seed(1)
@settings(
    max_examples=EXAMPLES_PER_OPERATION,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_the_response_matches_the_schema(case, owner, stored_ids):
    insert_stored_ids(case, stored_ids)
    savepoint_id = transaction.savepoint()
    try:
        headers = {"Authorization": f"Bearer {owner.access_token}"}
        case.call_and_validate(headers=headers, checks=CHECKS)
        connection.check_constraints()
    finally:
        transaction.savepoint_rollback(savepoint_id)
