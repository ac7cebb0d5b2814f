from typing import Any

from rest_framework import serializers

from imports.records import DateOrder, FileFormat, RefusalCause, SkipReason, WarningReason


class ImportQuerySerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    dry_run = serializers.BooleanField(default=False)
    date_order = serializers.ChoiceField(DateOrder.values, required=False)


class ImportRefusalSerializer(serializers.Serializer[Any]):
    cause = serializers.ChoiceField(RefusalCause.values)
    row_number = serializers.IntegerField(allow_null=True)
    value = serializers.CharField(allow_null=True)


class RowNoticeSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    title = serializers.CharField()


class ImportSkippedRowSerializer(RowNoticeSerializer):
    reason = serializers.ChoiceField(SkipReason.values)


class ImportWarningSerializer(RowNoticeSerializer):
    reason = serializers.ChoiceField(WarningReason.values)


class ImportSummarySerializer(serializers.Serializer[Any]):
    file_format = serializers.ChoiceField(FileFormat.values)
    row_count = serializers.IntegerField()
    added_book_count = serializers.IntegerField()
    matched_book_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()
    status_count = serializers.IntegerField()
    undated_count = serializers.IntegerField()
    review_count = serializers.IntegerField()
    warning_count = serializers.IntegerField()
    skipped_rows = ImportSkippedRowSerializer(many=True)
    warnings = ImportWarningSerializer(many=True)


class ImportReplySerializer(serializers.Serializer[Any]):
    """Exactly one of the two is null."""

    refusal = ImportRefusalSerializer(allow_null=True)
    summary = ImportSummarySerializer(allow_null=True)
