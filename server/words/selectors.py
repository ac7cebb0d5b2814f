from django.db.models import QuerySet

from families.models import Member
from families.selectors import list_represented_members
from words.models import VocabWord, WordReview


def list_visible_words(*, caller: Member) -> QuerySet[VocabWord]:
    members = list_represented_members(caller=caller)
    return VocabWord.objects.filter(family_id=caller.family_id, member__in=members)


def list_visible_word_reviews(*, caller: Member) -> QuerySet[WordReview]:
    members = list_represented_members(caller=caller)
    return WordReview.objects.filter(family_id=caller.family_id, member__in=members)
