<!doctype html>
<html lang="{{ text.language_tag }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <meta property="og:site_name" content="Hearthleaf">
    {% if share %}
    <title>{{ share.book_title }} · {{ kind_label }} · Hearthleaf</title>
    <meta property="og:type" content="article">
    <meta property="og:url" content="{{ page_url }}">
    <meta property="og:title" content="{{ share.book_title }} · {{ share.author_name }}">
    <meta property="og:description" content="{% firstof share.text|truncatechars:200 rating_label %}">
    <meta name="twitter:card" content="summary">
    {% else %}
    <title>{{ text.revoked_title }} · Hearthleaf</title>
    <meta property="og:title" content="{{ text.revoked_title }}">
    {% endif %}
    <style>{{ stylesheet }}</style>
  </head>
  <body>
    <header>{% include "reviews/logo.svg" %}Hearthleaf</header>
    <main>
      {% if share %}
      <article class="card">
        <p class="caption">{{ kind_label }}</p>
        <h1 dir="auto">{{ share.book_title }}</h1>
        {% if stars %}
        <p class="rating" role="img" aria-label="{{ rating_label }}">
          {% for is_filled in stars %}
          <svg viewBox="0 0 24 24"{% if is_filled %} class="filled"{% endif %}><path d="m12 2.5 2.9 6 6.6.9-4.8 4.6 1.2 6.5-5.9-3.1-5.9 3.1 1.2-6.5-4.8-4.6 6.6-.9z"/></svg>
          {% endfor %}
        </p>
        {% endif %}
        {% if share.text %}
        <blockquote class="{{ share.kind }}" dir="auto">{{ share.text }}</blockquote>
        {% endif %}
        <p class="author">{{ text.shared_by }} <bdi>{{ share.author_name }}</bdi></p>
      </article>
      <a class="button" href="{{ app_url }}">{{ text.open_in_app }}</a>
      {% else %}
      <section class="card revoked">
        <svg viewBox="0 0 24 24" aria-hidden="true"><rect x="4" y="11" width="16" height="10" rx="2"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/></svg>
        <h1>{{ text.revoked_title }}</h1>
        <p>{{ text.revoked_message }}</p>
      </section>
      {% endif %}
    </main>
    <footer>{{ text.tagline }}</footer>
  </body>
</html>
