{% extends "base.html" %}
{% block title %}{{ _("School console") }}{% endblock %}
{% block content %}
  {% call ui.form_card(form) %}
    <button class="button filled">{{ _("Sign in") }}</button>
    {{ ui.link_button("/sign-in", _("Back"), "link") if "code" in form else ui.link_button("/activate", _("I have a code"), "link") }}
  {% endcall %}
{% endblock %}
