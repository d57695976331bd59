{% set icon %}{% include "icon.svg" %}{% endset -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta property="og:site_name" content="Standboard" />
    <meta property="og:title" content="{{ self.title() }}" />
    <title>{% block title %}{% endblock %} · Standboard</title>
    <link rel="icon" href="data:image/svg+xml,{{ icon | urlencode }}" />
    <style>
      {% include "generated/fonts.css" %}
      {% include "styles.css" %}
    </style>
  </head>
  <body>
    <header>{{ icon }} Standboard</header>
    <main class="{% block state %}{% endblock %}">
      {% include "illustration.svg" %}
      <section>{% block content %}{% endblock %}</section>
    </main>
    <footer>Private stand booking and hunt logs for your club.</footer>
  </body>
</html>
