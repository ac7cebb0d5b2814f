import django.contrib.postgres.fields
import django.contrib.postgres.indexes
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="CatalogWord",
            fields=[
                ("text", models.TextField(db_collation="C", primary_key=True, serialize=False)),
            ],
        ),
        migrations.CreateModel(
            name="CatalogEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("key", models.CharField(db_collation="C", max_length=32, unique=True)),
                ("title", models.CharField(max_length=300)),
                (
                    "authors",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=120), size=None
                    ),
                ),
                ("isbn", models.CharField(max_length=13, null=True)),
                ("page_count", models.PositiveSmallIntegerField(null=True)),
                ("published_year", models.PositiveSmallIntegerField(null=True)),
                ("is_starter", models.BooleanField()),
                ("work_key", models.CharField(db_collation="C", max_length=32)),
                ("edition_count", models.PositiveIntegerField()),
                ("title_key", models.CharField(db_collation="C", max_length=300)),
                (
                    "terms",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(db_collation="C"), size=None
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["work_key"], name="catalog_work_key"),
                    models.Index(fields=["title_key", "-edition_count"], name="catalog_title_key"),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("edition_count__gte", 1), ("is_starter", True)),
                        fields=["terms"],
                        name="catalog_starter_terms",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("edition_count__gte", 5)),
                        fields=["terms"],
                        name="catalog_popular_terms",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        condition=models.Q(("edition_count__gte", 1)),
                        fields=["terms"],
                        name="catalog_terms",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("title", ""), _negated=True),
                        name="catalog_title_not_empty",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("isbn__regex", "^\\d{13}$")), name="catalog_isbn_format"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("page_count__range", (1, 20000))),
                        name="catalog_page_count_range",
                    ),
                ],
            },
        ),
    ]
