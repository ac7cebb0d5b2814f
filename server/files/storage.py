"""Operations on Django's default storage. No stored name contains user input."""

import os
import secrets
import shutil
from collections.abc import Iterable, Iterator
from typing import IO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

STORAGE_DIRECTORY = "files"


def save_content(content: bytes) -> str:
    """Return the generated storage name."""
    name = f"{STORAGE_DIRECTORY}/{secrets.token_hex(16)}"
    return default_storage.save(name, ContentFile(content))


def write_chunk(*, storage_name: str, offset: int, chunk: IO[bytes]) -> None:
    """Overwrite what an interrupted write left at `offset`, and return once it is durable."""
    with default_storage.open(storage_name, "r+b") as content:
        content.seek(offset)
        shutil.copyfileobj(chunk, content)
        content.flush()
        os.fsync(content.fileno())


def delete_after_commit(storage_names: Iterable[str]) -> None:
    """A failed deletion is logged, and leaves an orphan for `manage.py clean_up`."""
    # A queryset must be read now, before its rows are deleted.
    names = list(storage_names)
    transaction.on_commit(lambda: _delete_contents(names), robust=True)


def list_storage_names() -> Iterator[str]:
    if default_storage.exists(STORAGE_DIRECTORY):
        _, file_names = default_storage.listdir(STORAGE_DIRECTORY)
        yield from (f"{STORAGE_DIRECTORY}/{file_name}" for file_name in file_names)


def _delete_contents(storage_names: list[str]) -> None:
    for storage_name in storage_names:
        default_storage.delete(storage_name)
