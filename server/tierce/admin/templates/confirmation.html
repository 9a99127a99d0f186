{% extends "base.html" %}
{% block title %}{{ _(action) }} · {{ subject }}{% endblock %}
{% block content %}
  <p class="notice warning form">{{ _(message) }}</p>
  {% call ui.form_card(form or []) %}
    <button class="button danger">{{ _(action) }}</button>
    {{ ui.link_button(back_path, _("Back")) }}
  {% endcall %}
{% endblock %}
