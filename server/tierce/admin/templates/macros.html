{# Paths are relative to the console. #}
{% macro link_button(path, label, variant="outline") %}
  <a class="button {{ variant }}" href="/admin{{ path }}">{{ label }}</a>
{% endmacro %}

{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token }}">{% endmacro %}

{% macro post_button(path, label, variant="outline") %}
  <form method="post" action="/admin{{ path }}">
    {{ csrf_field() }}
    <button class="button {{ variant }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro status_pill(label, tone) %}<span class="pill {{ tone }}">{{ label }}</span>{% endmacro %}

{% macro localized_text(texts) %}{{ texts.get(language) or texts.get("en") or texts.get("fr", "") }}{% endmacro %}

{% macro account_status(person) %}
  {% if not person.active %}{{ status_pill(_("Deactivated"), "danger") }}
  {% elif not person.password_hash %}{{ status_pill(_("Not activated yet"), "warning") }}
  {% else %}{{ status_pill(_("Active"), "primary") }}{% endif %}
{% endmacro %}

{% macro form_field(field) %}
  {% if field.type == "HiddenField" %}
    {{ field() }}
  {% elif field.type == "BooleanField" %}
    <label class="choice">{{ field() }}{{ _(field.label.text) }}</label>
  {% elif field.type in ("RadioField", "SelectMultipleField") %}
    <fieldset>
      <legend>{{ _(field.label.text) }}</legend>
      {# Radio labels are our own text; checkbox labels are names, which must not be translated. #}
      {% for option in field %}
        <label class="choice">{{ option() }}{{ _(option.label.text) if field.type == "RadioField" else option.label.text }}</label>
      {% else %}
        <p class="muted">{{ _("Nobody yet") }}</p>
      {% endfor %}
    </fieldset>
  {% else %}
    <div class="field">
      <label for="{{ field.id }}">{{ _(field.label.text) }}</label>
      {{ field(aria_invalid="true" if field.errors else false) }}
      {% if field.description %}<small class="muted">{{ _(field.description) }}</small>{% endif %}
    </div>
  {% endif %}
  {% for error in field.errors %}<small class="field-error" role="alert">{{ _(error) }}</small>{% endfor %}
{% endmacro %}

{# The caller supplies the buttons. #}
{% macro form_card(form, action="") %}
  <form class="card stack form" method="post" enctype="multipart/form-data" {% if action %}action="/admin{{ action }}"{% endif %}>
    {{ csrf_field() }}
    {% for error in form.form_errors %}<p class="notice danger" role="alert">{{ _(error) }}</p>{% endfor %}
    {% for field in form %}{{ form_field(field) }}{% endfor %}
    <div class="actions">{{ caller() }}</div>
  </form>
{% endmacro %}

{# The caller supplies the cells of one row. #}
{% macro listing_table(listing, headings, empty_message) %}
  {% set parameters = listing.parameters %}
  <form class="search" role="search">
    <input type="search" name="search" maxlength="200" value="{{ parameters.search }}" aria-label="{{ _('Search') }}">
    <button class="button outline">{{ _("Search") }}</button>
  </form>
  {% if listing.rows %}
    <div class="card table" tabindex="0">
      <table>
        <thead><tr>{% for heading in headings %}<th>{{ heading }}</th>{% endfor %}</tr></thead>
        <tbody>{% for row in listing.rows %}<tr>{{ caller(row) }}</tr>{% endfor %}</tbody>
      </table>
    </div>
  {% else %}
    <p class="card empty">{{ _("Nothing matches this search.") if parameters.search else empty_message }}</p>
  {% endif %}
  <div class="actions">
    {% if parameters.page > 1 %}
      <a class="button outline" href="?{{ {'search': parameters.search, 'page': parameters.page - 1} | urlencode }}">{{ _("Previous page") }}</a>
    {% endif %}
    {% if listing.has_next_page %}
      <a class="button outline" href="?{{ {'search': parameters.search, 'page': parameters.page + 1} | urlencode }}">{{ _("Next page") }}</a>
    {% endif %}
  </div>
{% endmacro %}
