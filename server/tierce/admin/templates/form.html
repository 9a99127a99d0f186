{% extends "base.html" %}
{% block title %}{{ _(title) }}{% if subject %} · {{ subject }}{% endif %}{% endblock %}
{% block content %}
  {% call ui.form_card(form) %}
    <button class="button filled">{{ _("Save") }}</button>
    {{ ui.link_button(back_path, _("Back")) }}
  {% endcall %}
{% endblock %}
