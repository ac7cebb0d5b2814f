import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import MAX_DISPLAY_NAME_LENGTH, Account

INVITE_CODE_LENGTH = 6
MAX_FAMILY_NAME_LENGTH = 40
MAX_INTEREST_COUNT = 20
MAX_INTEREST_LENGTH = 30
MAX_WEEKLY_GOAL_MINUTES = 7 * 24 * 60


class Family(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_FAMILY_NAME_LENGTH)
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    invite_expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)
    # The counter that every write to the family's data increments.
    current_revision = models.PositiveBigIntegerField(default=1)
    # The `current_revision` at which this row's synced fields last changed.
    revision = models.PositiveBigIntegerField(default=1)
    # Replacing it makes every device run a full sync.
    sync_epoch = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return self.name


class SyncedModel(models.Model):
    """A row that `GET /sync` delivers. Save it with `save_row`, which sets `revision`."""

    # The sync index starts with this column, so it needs no index of its own.
    family = models.ForeignKey(Family, on_delete=models.CASCADE, db_index=False, related_name="+")
    revision = models.PositiveBigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["family", "revision", "id"], name="%(class)s_sync")]


class MemberRole(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class Member(SyncedModel):
    """A person in a family. A former member is not active.

    `account` is null for a child profile, and for a former member whose account was deleted.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(
        Account, on_delete=models.PROTECT, null=True, related_name="members"
    )
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    role = models.CharField(max_length=16, choices=MemberRole, default=MemberRole.MEMBER)
    is_guardian = models.BooleanField(default=False)
    is_child = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    interests = ArrayField(models.CharField(max_length=MAX_INTEREST_LENGTH), default=list)
    weekly_goal_minutes = models.PositiveSmallIntegerField(null=True)
    # The id of a `files.Image`.
    avatar_id = models.UUIDField(null=True)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(fields=["family", "account"], name="member_unique_account"),
            models.UniqueConstraint(
                fields=["account"], condition=Q(is_active=True), name="member_one_active_family"
            ),
            models.UniqueConstraint(
                fields=["family"], condition=Q(role=MemberRole.OWNER), name="member_one_owner"
            ),
            models.CheckConstraint(
                condition=Q(role=MemberRole.MEMBER) | Q(role=MemberRole.OWNER, is_guardian=True),
                name="member_owner_is_guardian",
            ),
            models.CheckConstraint(
                condition=Q(is_guardian=False) | Q(is_active=True, account__isnull=False),
                name="member_guardian_is_active_account",
            ),
            models.CheckConstraint(
                condition=Q(is_child=False) | Q(account__isnull=True),
                name="member_child_has_no_account",
            ),
            models.CheckConstraint(
                condition=Q(weekly_goal_minutes__range=(1, MAX_WEEKLY_GOAL_MINUTES)),
                name="member_weekly_goal_range",
            ),
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_owner(self) -> bool:
        return self.role == MemberRole.OWNER
