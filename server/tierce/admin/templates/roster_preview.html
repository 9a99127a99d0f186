{% extends "base.html" %}
{% block title %}{{ _("Check the roster") }} · {{ form.school_year.data }}{% endblock %}
{% block content %}
  <form class="card stack" method="post" action="/admin/roster/import" enctype="multipart/form-data">
    {{ ui.csrf_field() }} {{ form.rows() }} {{ form.school_year(type="hidden") }}
    {% set known_count = entries | selectattr("previous_name") | list | length %}
    <h2>{{ _("New people: {new}. Already known: {known}.", new=entries | length - known_count, known=known_count) }}</h2>
    {{ ui.form_field(form.delivery) }}
    <div class="actions">
      <button class="button filled">{{ _("Import") }}</button>
      {{ ui.link_button("/roster", _("Back")) }}
    </div>
  </form>
  <div class="card table" tabindex="0">
    <table>
      <thead><tr><th>{{ _("Name") }}</th><th>{{ _("Identifier") }}</th><th>{{ _("Role") }}</th><th>{{ _("Class") }}</th><th>{{ _("Status") }}</th></tr></thead>
      <tbody>
        {% for entry in entries %}
          <tr>
            <td>{{ entry.user.display_name }}<small class="muted">{{ entry.row.email }}</small></td>
            <td>{{ entry.user.identifier }}</td>
            <td>{{ _("Teacher") if entry.row.role == "teacher" else _("Student") }}</td>
            <td>{{ entry.row.class_name or "–" }} {% if entry.is_new_class %}{{ ui.status_pill(_("New class"), "warning") }}{% endif %}</td>
            <td>{{ ui.status_pill(_("Updates {name}", name=entry.previous_name), "info") if entry.previous_name else ui.status_pill(_("New account"), "primary") }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
