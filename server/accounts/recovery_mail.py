"""Sends a recovery code outside the request, whose duration must not reveal an account."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from django.core.mail import send_mail
from django.db import models

logger = logging.getLogger(__name__)
mail_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="mail")


class MailLanguage(models.TextChoices):
    ENGLISH = "en"
    CHINESE = "zh"


SUBJECT_BY_LANGUAGE = {
    "en": "Your Hearthleaf recovery code",
    "zh": "你的 Hearthleaf 找回密码验证码",
}
BODY_BY_LANGUAGE = {
    "en": (
        "Enter this code in Hearthleaf to choose a new password:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. If you didn't ask for it, ignore this message. "
        "Your password hasn't changed.\n"
    ),
    "zh": (
        "请在 Hearthleaf 中输入以下验证码，设置新密码：\n\n{code}\n\n"
        "验证码在 {minutes} 分钟内有效，只能使用一次。"
        "如果不是你本人的操作，请忽略这封邮件，你的密码没有改变。\n"
    ),
}


def enqueue_recovery_mail(*, email: str, code: str, lifetime: timedelta, language: str) -> None:
    body = BODY_BY_LANGUAGE[language].format(code=code, minutes=lifetime // timedelta(minutes=1))
    mail_executor.submit(_send_mail, email=email, subject=SUBJECT_BY_LANGUAGE[language], body=body)


def _send_mail(*, email: str, subject: str, body: str) -> None:
    try:
        send_mail(subject, body, from_email=None, recipient_list=[email])
    except Exception:
        # The executor would discard the exception.
        logger.exception("Sending a recovery code through EMAIL_URL failed")
