{% extends "layout.html" %}

{% block title %}Join {{ club_name }}{% endblock %}

{% block content %}
<p class="overline">You’re invited to join</p>
<h1 dir="auto">{{ club_name }}</h1>
<p>Send your request in the app, and a club admin will let you in.</p>
<a class="button" href="standboard://join/{{ token }}">Open in Standboard</a>
<p class="caption">
  No app yet? Install Standboard on your phone, then tap this link again or paste it in the app.
</p>
{% if ios_download_url or android_download_url %}
<nav aria-label="Get the app">
  {% if ios_download_url %}<a href="{{ ios_download_url }}">Get for iPhone</a>{% endif %}
  {% if android_download_url %}<a href="{{ android_download_url }}">Get for Android</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
