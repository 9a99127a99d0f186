{% extends "base.html" %}
{% block title %}{{ _("Activation codes") }}{% endblock %}
{% block content %}
  {% if has_mail_failed %}<p class="notice danger" role="alert">{{ _("The e-mail could not be sent. Hand out the codes below instead.") }}</p>{% endif %}
  <p class="notice warning">{{ _("Print this page now, from the browser’s menu. The codes are not shown again.") }}</p>
  <div class="slips">
    {% for activation in activations %}
      <section class="card stack">
        <h2>Tierce · {{ activation.user.display_name }}</h2>
        <p>{{ _("Identifier: {identifier}", identifier=activation.user.identifier) }}</p>
        <code>{{ activation.code }}</code>
        <p class="muted">{{ _("In the Tierce app, tap “I have a code” and choose your password.") }} {{ _("The code works once, for 14 days.") }}</p>
      </section>
    {% endfor %}
  </div>
{% endblock %}
