from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("reading", "0003_readinglog_group_id"),
    ]

    operations = [
        migrations.AlterField(
            model_name="bookcompletion",
            name="date",
            field=models.DateField(null=True),
        ),
    ]
