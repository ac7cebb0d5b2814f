from django.db import models


class RateLimitCounter(models.Model):
    """The attempts of one subject against one rate limit in the current window."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
