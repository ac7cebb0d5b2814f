from collections.abc import Callable
from dataclasses import dataclass

from tests.support import ApiClient


@dataclass(frozen=True)
class Target:
    """The ids of one member's rows: the owner's or a child's."""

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
    session_id: str
    # A child profile in the member's family, and its device.
    child_id: str
    child_session_id: str


@dataclass(frozen=True)
class Entry:
    """A request, and the status that each kind of caller gets for it."""

    send: Callable[[ApiClient, Target], object]
    # At an adult's rows and at a child's. `member` is no guardian.
    outsider: int
    removed_member: int
    member: int
    # At a child's rows.
    guardian_for_child: int
    own_child_device: int
    # At an adult's rows. None means the status of `member`.
    guardian: int | None = None
    child_device: int | None = None
    # The request succeeds for a member because it changes only that member's own row.
    changes_own_membership: bool = False


def describe_owner_only(send, *, success_status=204, **statuses):
    """Return the entry of a request for the target's member, or a guardian if it is a child."""
    defaults = {"guardian_for_child": success_status, "own_child_device": success_status}
    return Entry(send, outsider=404, removed_member=403, member=403, **defaults | statuses)


def describe_family_only(send):
    """Return the entry of a read that every member of the target's family may make."""
    return Entry(
        send,
        outsider=404,
        removed_member=403,
        member=200,
        guardian_for_child=200,
        own_child_device=200,
    )
