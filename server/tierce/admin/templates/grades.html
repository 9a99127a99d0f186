{% extends "base.html" %}
{% block title %}{{ _("Ranking") }} · {{ school_year }}{% endblock %}
{% block actions %}{{ ui.link_button("/ranking/years/" ~ school_year ~ "/export", _("Export for Excel"), "filled") }}{% endblock %}
{% block content %}
  {% call(row) ui.listing_table(listing, headings, _("Nobody is ranked yet.")) %}
    {% for value in row %}<td>{{ value | round(1) if value is float else value or "–" }}</td>{% endfor %}
  {% endcall %}
{% endblock %}
