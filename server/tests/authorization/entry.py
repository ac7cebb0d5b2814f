from collections.abc import Callable
from dataclasses import dataclass

from tests.support import ApiClient


@dataclass(frozen=True)
class Target:
    """The ids of the owner's rows."""

    member_id: str
    book_id: str
    log_id: str
    epub_file_id: str
    track_id: str
    upload_id: str
    image_id: str
    excerpt_id: str
    share_id: str
    word_id: str


@dataclass(frozen=True)
class Entry:
    """A request, and the status that each caller other than the owner gets for it."""

    send: Callable[[ApiClient, Target], object]
    outsider: int
    removed_member: int
    member: int
    # The request succeeds for a member because it changes only that member's own row.
    changes_own_membership: bool = False


def describe_owner_only(send):
    """Return the entry of a request that only the target's member may make."""
    return Entry(send, outsider=404, removed_member=403, member=403)


def describe_family_only(send):
    """Return the entry of a read that every member of the target's family may make."""
    return Entry(send, outsider=404, removed_member=403, member=200)
