from django.core.management import call_command
from django.utils import timezone

from accounts.models import Account, AuthSession, RecoveryCode
from accounts.passwords import create_recovery_code
from accounts.services import MAX_SESSION_IDLE_TIME
from children.models import PairingCode
from children.tests.support import create_pairing_code
from tests.support import create_child_profile


def test_only_expired_recovery_codes_are_deleted(owner):
    create_recovery_code(account=Account.objects.get())
    RecoveryCode.objects.update(expires_at=timezone.now())
    create_recovery_code(account=Account.objects.get())

    call_command("clean_up")

    assert RecoveryCode.objects.get().expires_at > timezone.now()


def test_only_expired_pairing_codes_are_deleted(owner, child_id):
    create_pairing_code(owner, create_child_profile(owner))
    PairingCode.objects.update(expires_at=timezone.now())
    create_pairing_code(owner, child_id)

    call_command("clean_up")

    assert str(PairingCode.objects.get().child_id) == child_id


def test_only_idle_sessions_are_deleted(owner, member):
    idle_sessions = AuthSession.objects.filter(account__members=member.member_id)
    idle_sessions.update(last_used_at=timezone.now() - MAX_SESSION_IDLE_TIME)

    call_command("clean_up")

    assert member.send("GET", "/account").status_code == 401
    assert owner.send("GET", "/account").status_code == 200
