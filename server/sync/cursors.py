"""The opaque sync cursor. It is signed, so a decoded cursor needs no further validation."""

from dataclasses import astuple, dataclass

from django.core import signing

# Changing the salt invalidates all cursors. Do so when `Cursor` or the order of tables changes.
SIGNING_SALT = "sync.cursor.v2"


@dataclass(frozen=True)
class Cursor:
    """A position in the rows with `since_revision` < revision <= `until_revision`."""

    sync_epoch: str
    # 0 in a full sync.
    since_revision: int = 0
    # None until the first page has been read.
    until_revision: int | None = None
    table_index: int = 0
    # The (revision, id) of the last row sent from that table, or None at its start.
    last_key: tuple[int, str] | None = None


def encode_cursor(cursor: Cursor) -> str:
    return signing.Signer(salt=SIGNING_SALT).sign_object(astuple(cursor))


def decode_cursor(text: str) -> Cursor | None:
    try:
        values = signing.Signer(salt=SIGNING_SALT).unsign_object(text)
    except signing.BadSignature:
        return None
    sync_epoch, since_revision, until_revision, table_index, last_key = values
    return Cursor(
        sync_epoch, since_revision, until_revision, table_index, last_key and tuple(last_key)
    )
