{% extends "layout.html" %}

{% block title %}Invite unavailable{% endblock %}

{% block state %}unavailable{% endblock %}

{% block content %}
{% if error_code == "invite_expired" %}
<h1>This invite has expired</h1>
<p>Ask the person who sent it for a new link.</p>
{% elif error_code == "invite_revoked" %}
<h1>This invite was revoked</h1>
<p>A club admin turned this link off. Ask them for a new one.</p>
{% else %}
<h1>Invite not found</h1>
<p>Check that you have the whole link, or ask for a new one.</p>
{% endif %}
{% endblock %}
