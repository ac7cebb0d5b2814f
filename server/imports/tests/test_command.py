import json

import pytest
from django.core.management import CommandError, call_command

from families.models import Member
from imports.tests.support import build_goodreads_export


@pytest.fixture
def export_path(tmp_path):
    path = tmp_path / "export.csv"
    path.write_text(build_goodreads_export({"My Rating": "4"}))
    return path


@pytest.fixture
def email(owner):
    return Member.objects.get(id=owner.member_id).account.email


def test_the_command_imports_for_an_account(owner, email, export_path, capsys):
    call_command("import_books", export_path, email=email.upper())

    assert [book["title"] for book in owner.get_rows("books")] == ["Matilda"]
    assert "1 added" in capsys.readouterr().out


def test_a_dry_run_prints_the_parsed_rows_and_saves_nothing(owner, email, export_path, capsys):
    call_command("import_books", export_path, email=email, dry_run=True)

    row = json.loads(capsys.readouterr().out.splitlines()[0])
    assert (row["title"], row["finish_dates"], row["rating"]) == ("Matilda", ["2024-03-10"], 4)
    assert owner.get_rows("books") == []


def test_a_refusal_names_the_cause_and_the_fix(export_path):
    export_path.write_text("Title,Date Read\nHeidi,03/04/2024")
    with pytest.raises(CommandError, match=r"--date-order \(row 2\): '03/04/2024'"):
        call_command("import_books", export_path, dry_run=True)


def test_an_unknown_account_is_refused(db, export_path):
    with pytest.raises(CommandError, match="No active member"):
        call_command("import_books", export_path, email="nobody@example.com")
