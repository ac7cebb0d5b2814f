from typing import Any

from django.core.management.base import BaseCommand

from accounts.passwords import delete_expired_recovery_codes
from accounts.services import delete_idle_sessions
from children.services import delete_expired_pairing_codes
from core.rate_limits import delete_expired_counters
from files.clean_up import delete_expired_uploads, delete_orphaned_files


class Command(BaseCommand):
    help = (
        "Deletes expired uploads, codes, sessions and counters, and orphaned files. Run it daily."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Expired uploads deleted: {delete_expired_uploads()}")
        self.stdout.write(f"Orphaned files deleted: {delete_orphaned_files()}")
        self.stdout.write(f"Expired rate-limit counters deleted: {delete_expired_counters()}")
        self.stdout.write(f"Expired recovery codes deleted: {delete_expired_recovery_codes()}")
        self.stdout.write(f"Expired pairing codes deleted: {delete_expired_pairing_codes()}")
        self.stdout.write(f"Idle sessions deleted: {delete_idle_sessions()}")
