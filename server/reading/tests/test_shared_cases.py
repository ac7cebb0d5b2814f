"""Runs the reading state cases that the app's implementation of the rules also runs."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from tests.support import assert_success

CASES_DIRECTORY = Path(__file__).parents[3] / "tests" / "cases"
CASES = [
    case
    for file_name in ("reading-state.json", "positions.json")
    for case in json.loads((CASES_DIRECTORY / file_name).read_text())["cases"]
]

STATE_WITHOUT_ROW = {
    "status": "want",
    "read_index": 0,
    "progress_pct": 0,
    "last_read_on": None,
    "started_at": None,
    "finished_at": None,
}


def run_steps(user, book_id, steps):
    log_ids = {}
    for step in steps:
        match step:
            case {"action": "change_status", **fields}:
                user.change_status(book_id, **fields)
            case {"action": "set_position", **fields}:
                assert_success(user.send_position(book_id, **fields))
            case {"action": "create_log", "log": label, **fields}:
                log_ids[label] = user.create_log(book_id, seconds=600, **fields)
            case {"action": "update_log", "log": label, "changed_at": changed_at, "fields": fields}:
                response = user.send_log_update(log_ids[label], changed_at=changed_at, **fields)
                assert_success(response)
            case {"action": "delete_log", "log": label}:
                assert_success(user.send_log_delete(log_ids[label]))
            case {"action": "set_page_count", "page_count": page_count}:
                assert_success(user.send_book_update(book_id, page_count=page_count))
            case _:
                raise ValueError(f"Unknown step {step}")


def parse_timestamps(state):
    return {
        name: datetime.fromisoformat(value) if name.endswith("_at") and value else value
        for name, value in state.items()
    }


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_reading_state_case(owner, case):
    book_id = owner.create_book(page_count=case["page_count"])

    run_steps(owner, book_id, case["steps"])

    [state] = owner.get_rows("reading_states") or [STATE_WITHOUT_ROW]
    actual_state = {name: state[name] for name in case["expected_state"]}
    assert parse_timestamps(actual_state) == parse_timestamps(case["expected_state"])
    completions = sorted(owner.get_rows("book_completions"), key=lambda row: row["read_index"])
    assert [{"read_index": row["read_index"], "date": row["date"]} for row in completions] == case[
        "expected_completions"
    ]
