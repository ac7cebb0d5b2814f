from typing import Any

from django.core.management.base import BaseCommand

from catalog.services import optimize_indexes, replace_starter_entries
from catalog.starter import read_starter_records


class Command(BaseCommand):
    help = "Load the bundled starter catalog. It writes nothing if the database is current."

    def handle(self, *args: Any, **options: Any) -> None:
        records = read_starter_records()
        changed_count = replace_starter_entries(records=records)
        if changed_count:
            optimize_indexes()
        self.stdout.write(f"Starter catalog: {len(records):,} entries, {changed_count:,} changed")
