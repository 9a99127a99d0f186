{% extends "base.html" %}
{% block title %}{{ _("Import a roster") }}{% endblock %}
{% block content %}
  {% if problems %}
    <div class="notice danger" role="alert">
      <strong>{{ _("Nothing was imported. Correct the file and try again.") }}</strong>
      <ul>
        {% for problem in problems %}
          <li>{% if problem.line_number %}{{ _("Row {number}:", number=problem.line_number) }} {% endif %}{{ _(problem.message, **problem.values) }}</li>
        {% endfor %}
      </ul>
    </div>
  {% endif %}
  <p class="muted form">{{ _("A CSV or Excel file with the columns Last name, First name, E-mail and Class, and optionally Identifier and Role, in English or French. Known people are updated, and nobody is removed.") }}</p>
  {% call ui.form_card(form, "/roster") %}<button class="button filled">{{ _("Preview") }}</button>{% endcall %}
{% endblock %}
