from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from families.models import Family


class Command(BaseCommand):
    help = "Makes every device run a full sync. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        family_count = Family.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Sync epochs replaced: {family_count}")
