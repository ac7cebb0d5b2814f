from django.db import models

from families.models import Member


class PairingCode(models.Model):
    """The single-use code that signs one device in as a child profile."""

    child = models.OneToOneField(
        Member, on_delete=models.CASCADE, primary_key=True, related_name="+"
    )
    # The code works only while this member is a guardian.
    created_by = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.child_id)
