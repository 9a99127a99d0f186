{% extends "base.html" %}
{% block title %}{{ _("That did not work") }}{% endblock %}
{% block content %}
  <p class="notice danger" role="alert">{{ _(message) }}</p>
  <div class="actions">{{ ui.link_button("/", _("Back to the console")) }}</div>
{% endblock %}
