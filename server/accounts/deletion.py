"""Deletes an account and its own data in every family that it has belonged to."""

from django.db import transaction

from accounts.models import Account
from accounts.passwords import verify_password
from families.models import Family, Member
from families.selectors import has_other_adults
from families.services import deactivate_member, delete_family
from families.writes import FamilyWrite, increment_revision, save_row
from files.images import delete_image
from files.models import FileUpload
from files.services import delete_uploads
from reading.models import BookCompletion, ReadingLog, ReadingState
from reviews.models import Excerpt, Review, Share
from sync.models import Tombstone
from words.models import VocabWord, WordReview

# A model precedes the models that it refers to.
ENTRY_MODELS = (WordReview, VocabWord, Review, Excerpt, ReadingLog, BookCompletion, ReadingState)


def delete_account(*, account: Account, password: str) -> None:
    verify_password(account=account, password=password, field_name="password")
    with transaction.atomic():
        # The lock keeps the account from joining a family meanwhile.
        Account.objects.select_for_update(no_key=True).filter(id=account.id).first()
        family_ids = account.members.values("family_id")
        for family in Family.objects.select_for_update().filter(id__in=family_ids).order_by("id"):
            _delete_membership(family=family, member=account.members.get(family=family))
        account.delete()


def _delete_membership(*, family: Family, member: Member) -> None:
    """`family` must be locked."""
    if member.is_owner and not has_other_adults(member=member):
        delete_family(caller=member)
        return
    increment_revision(family=family)
    write = FamilyWrite(family=family, caller=member)
    if member.is_active:
        deactivate_member(write=write, member=member)
    _delete_entries(member=member)
    _anonymize_member(write=write, member=member)


def _delete_entries(*, member: Member) -> None:
    """No tombstones are needed: devices drop a former member's rows in their next, full sync."""
    for model in ENTRY_MODELS:
        model.objects.filter(member=member).delete()
    Tombstone.objects.filter(private_to=member).delete()
    Share.objects.filter(member=member).update(member=None)
    delete_uploads(uploads=FileUpload.objects.filter(member=member))


def _anonymize_member(*, write: FamilyWrite, member: Member) -> None:
    """The row stays, because the books and tracks that the member added refer to it."""
    delete_image(image_id=member.avatar_id)
    member.account = None
    member.display_name = ""
    member.interests = []
    member.weekly_goal_minutes = None
    member.avatar_id = None
    save_row(write=write, row=member)
