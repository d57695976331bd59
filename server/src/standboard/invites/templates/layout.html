<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta property="og:site_name" content="Standboard" />
    <meta property="og:title" content="{{ self.title() }}" />
    <title>{% block title %}{% endblock %} · Standboard</title>
    <style>
      {% include "styles.css" %}
    </style>
  </head>
  <body>
    <header>Standboard</header>
    <main class="{% block state %}{% endblock %}">
      {% include "illustration.svg" %}
      <section>{% block content %}{% endblock %}</section>
    </main>
    <footer>Private stand booking and hunt logs for your club.</footer>
  </body>
</html>
