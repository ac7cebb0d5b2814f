import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import QuerySet

from core.errors import ApiError, ErrorCode
from families.models import Member
from reading.selectors import filter_visible_rows
from reviews.models import SHARE_ID_PATTERN, Excerpt, Review, Share, ShareKind


@dataclass(frozen=True)
class PublicShare:
    share_id: str
    kind: str
    book_title: str
    text: str
    rating: int | None
    author_name: str
    created_at: datetime


def list_visible_reviews(*, caller: Member) -> QuerySet[Review]:
    return filter_visible_rows(Review.objects.all(), caller=caller)


def list_visible_excerpts(*, caller: Member) -> QuerySet[Excerpt]:
    return filter_visible_rows(Excerpt.objects.all(), caller=caller)


def get_editable_item(*, member: Member, kind: str, item_id: str | UUID) -> Review | Excerpt:
    list_visible_items = list_visible_reviews if kind == ShareKind.REVIEW else list_visible_excerpts
    try:
        item = list_visible_items(caller=member).filter(pk=item_id).first()
    except ValidationError:
        # An excerpt's `item_id` is not a UUID.
        item = None
    if item is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The {kind} {item_id} does not exist")
    if item.member_id != member.id:
        message = f"The {kind} {item_id} does not belong to member {member.id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    return item


def find_public_share(*, share_id: str) -> PublicShare | None:
    """Read the item, its book and its author as they are now, in one query."""
    if not re.fullmatch(SHARE_ID_PATTERN, share_id):
        return None
    shares = Share.objects.select_related(
        "review__book", "review__member", "excerpt__book", "excerpt__member"
    )
    share = shares.filter(id=share_id).first()
    item = getattr(share, "review", None) or getattr(share, "excerpt", None)
    if share is None or item is None:
        return None
    return PublicShare(
        share_id=share.id,
        kind=ShareKind.REVIEW if isinstance(item, Review) else ShareKind.EXCERPT,
        book_title=item.book.title,
        text=item.text,
        rating=item.rating if isinstance(item, Review) else None,
        author_name=item.member.display_name,
        created_at=share.created_at,
    )
