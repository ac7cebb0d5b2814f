from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string

from core.codes import CODE_ALPHABET
from families.models import INVITE_CODE_LENGTH, Family

INVITE_CODE_LIFETIME = timedelta(days=14)


def save_new_invite_code(*, family: Family) -> None:
    """`family` must be locked or unsaved."""
    family.invite_code = _generate_unused_invite_code()
    family.invite_expires_at = timezone.now() + INVITE_CODE_LIFETIME
    family.revision = family.current_revision
    family.save()


def _generate_unused_invite_code() -> str:
    while True:
        invite_code = get_random_string(INVITE_CODE_LENGTH, CODE_ALPHABET)
        if not Family.objects.filter(invite_code=invite_code).exists():
            return invite_code
