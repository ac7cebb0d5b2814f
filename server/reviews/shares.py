"""Publishes and revokes shares. No other write makes an item public."""

from uuid import UUID

from core.errors import ApiError, ErrorCode
from families.authorization import authorize_member, refuse_child_device
from families.models import Member
from families.writes import FamilyWrite, begin_family_write, save_row
from reviews.models import Excerpt, Review, Share
from reviews.selectors import get_editable_item


def publish_share(
    *, caller: Member, member_id: UUID, share_id: str, kind: str, item_id: str
) -> None:
    """A `share_id` that the member has used or revoked before changes nothing."""
    refuse_child_device(caller=caller)
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        if _claim_share_id(member=member, share_id=share_id):
            item = get_editable_item(member=member, kind=kind, item_id=item_id)
            item.share_id = share_id
            save_row(write=write, row=item)


def revoke_share(*, caller: Member, member_id: UUID, share_id: str) -> None:
    """An unused `share_id` is claimed too, so that a delayed publish cannot use it."""
    with begin_family_write(caller=caller) as write:
        member = authorize_member(caller=write.caller, member_id=member_id)
        _claim_share_id(member=member, share_id=share_id)
        for items in (Review.objects, Excerpt.objects):
            items.filter(share_id=share_id).update(share=None, revision=write.revision)


def revoke_member_shares(*, write: FamilyWrite, member: Member) -> None:
    for items in (Review.objects, Excerpt.objects):
        items.filter(member=member, share__isnull=False).update(share=None, revision=write.revision)


def _claim_share_id(*, member: Member, share_id: str) -> bool:
    """Return whether `share_id` was unused. Raise `ApiError` if it is another member's."""
    share, is_created = Share.objects.get_or_create(id=share_id, defaults={"member": member})
    if share.member is None or share.member.family_id != member.family_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Share {share_id} does not exist")
    if share.member_id != member.id:
        message = f"Share {share_id} does not belong to member {member.id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return is_created
