from typing import Any

from django.core.management.base import BaseCommand

from dictionary.services import load_dictionary


class Command(BaseCommand):
    help = "Load the bundled Chinese and English dictionaries, unless they are up to date."
    # The checks import every view, which takes longer than the up-to-date case itself.
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        load_dictionary(report_progress=self.stdout.write)
