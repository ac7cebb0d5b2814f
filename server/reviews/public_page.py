"""Renders the page that a browser gets for a share link."""

import base64
import hashlib
from pathlib import Path
from typing import Any
from urllib.parse import quote

from django.conf import settings
from django.http import HttpResponse
from django.template.loader import render_to_string
from django.utils.safestring import mark_safe
from django.utils.translation.trans_real import parse_accept_lang_header

from reviews.models import MAX_RATING
from reviews.selectors import PublicShare

STYLESHEET = (Path(__file__).parent / "templates/reviews/public_share.css").read_text("utf-8")
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()
CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

DEFAULT_LANGUAGE = "en"
TEXT_BY_LANGUAGE = {
    "en": {
        "language_tag": "en",
        "review": "Review",
        "excerpt": "Excerpt",
        "rating": "{rating} out of 5 stars",
        "shared_by": "Shared by",
        "open_in_app": "Open in Hearthleaf",
        "tagline": "Hearthleaf is a private bookshelf for families.",
        "revoked_title": "No longer shared",
        "revoked_message": "The person who shared this has made it private or deleted it.",
    },
    "zh": {
        "language_tag": "zh-Hans",
        "review": "书评",
        "excerpt": "摘录",
        "rating": "{rating} 星（满分 5 星）",
        "shared_by": "分享者",
        "open_in_app": "在 Hearthleaf 中打开",
        "tagline": "Hearthleaf 是属于一家人的私密书架。",
        "revoked_title": "已不再分享",
        "revoked_message": "分享者已将这条内容设为私密，或已将它删除。",
    },
}


def render_public_page(*, share: PublicShare | None, accept_language: str) -> HttpResponse:
    text = TEXT_BY_LANGUAGE[_select_language(accept_language)]
    context: dict[str, Any] = {"text": text, "stylesheet": mark_safe(STYLESHEET)}
    if share is not None:
        context |= _build_share_context(share=share, text=text)
    return HttpResponse(
        render_to_string("reviews/public_share.html", context),
        status=404 if share is None else 200,
        headers={
            "Content-Language": text["language_tag"],
            "Content-Security-Policy": CONTENT_SECURITY_POLICY,
            "Referrer-Policy": "no-referrer",
        },
    )


def _select_language(accept_language: str) -> str:
    languages = (tag.split("-")[0] for tag, _ in parse_accept_lang_header(accept_language))
    return next((name for name in languages if name in TEXT_BY_LANGUAGE), DEFAULT_LANGUAGE)


def _build_share_context(*, share: PublicShare, text: dict[str, str]) -> dict[str, Any]:
    server_url = settings.PUBLIC_URL.rstrip("/")
    context: dict[str, Any] = {
        "share": share,
        "kind_label": text[share.kind],
        "page_url": f"{server_url}/public/{share.share_id}",
        "app_url": f"hearthleaf://public/{share.share_id}?server={quote(server_url, safe='')}",
    }
    if share.rating is not None:
        context["rating_label"] = text["rating"].format(rating=share.rating)
        context["stars"] = [index < share.rating for index in range(MAX_RATING)]
    return context
