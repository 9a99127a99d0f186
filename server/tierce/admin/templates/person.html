{% extends "base.html" %}
{% block title %}{{ person.display_name }}{% endblock %}
{% block actions %}{{ ui.account_status(person) }}{% endblock %}
{% block content %}
  {% set path = "/people/" ~ person.id %}
  <div class="columns">
    {% call ui.form_card(form) %}
      <button class="button filled">{{ _("Save") }}</button>
      {{ ui.link_button("/people", _("Back")) }}
    {% endcall %}
    <div class="stack">
      <section class="card stack">
        <h2>{{ _("Access") }}</h2>
        {{ ui.link_button(path ~ "/credentials", _("Reset credentials")) }}
        {{ ui.link_button(path ~ "/deactivate", _("Deactivate"), "danger") if person.active else ui.post_button(path ~ "/reactivate", _("Reactivate")) }}
      </section>
      <section class="card stack">
        <h2>{{ _("Personal data") }}</h2>
        {{ ui.link_button(path ~ "/export", _("Export as a ZIP")) }}
        {{ ui.link_button(path ~ "/erase", _("Erase"), "danger") }}
      </section>
    </div>
  </div>
{% endblock %}
