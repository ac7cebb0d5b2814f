from typing import Any

from django.core.management.base import BaseCommand

from core.rate_limits import delete_expired_counters
from files.clean_up import delete_expired_uploads, delete_orphaned_files


class Command(BaseCommand):
    help = "Deletes expired uploads, orphaned files and expired rate-limit counters. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Expired uploads deleted: {delete_expired_uploads()}")
        self.stdout.write(f"Orphaned files deleted: {delete_orphaned_files()}")
        self.stdout.write(f"Expired rate-limit counters deleted: {delete_expired_counters()}")
