{% extends "base.html" %}
{% block title %}{{ _("Ranking") }}{% endblock %}
{% block actions %}{{ ui.post_button("/ranking/recompute", _("Recompute now"), "filled") }}{% endblock %}
{% block content %}
  <div class="columns">
    {% call ui.form_card(form) %}<button class="button filled">{{ _("Save") }}</button>{% endcall %}
    <div class="stack">
      {% for ranking in rankings %}
        <section class="card stack">
          <h2>{{ ranking.school_year }} {% if ranking.computed_at >= ranking.ends_at %}{{ ui.status_pill(_("Frozen"), "info") }}{% endif %}</h2>
          <p class="muted">{{ _("Computed on {time}", time=format_datetime(ranking.computed_at, tzinfo=time_zone)) }}</p>
          {{ ui.link_button("/ranking/years/" ~ ranking.school_year, _("See the grades")) }}
          {{ ui.link_button("/ranking/years/" ~ ranking.school_year ~ "/export", _("Export for Excel")) }}
        </section>
      {% endfor %}
      <p class="muted">{{ _("Grades are recomputed every night. Those of a finished year no longer change.") }}</p>
    </div>
  </div>
{% endblock %}
