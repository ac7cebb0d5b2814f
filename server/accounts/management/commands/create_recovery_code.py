from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Account
from accounts.passwords import create_recovery_code


class Command(BaseCommand):
    help = "Prints a single-use code with which an account sets a new password. Sends no mail."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The account's e-mail address")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        account = Account.objects.filter(email=email.strip().lower()).first()
        if account is None:
            raise CommandError(f"No account has the e-mail address {email!r}")
        self.stdout.write(create_recovery_code(account=account))
