{% import "macros.html" as ui with context %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Tierce</title>
    <link rel="icon" href="/admin/static/logo.svg">
    <link rel="stylesheet" href="/admin/static/theme.css">
    <link rel="stylesheet" href="/admin/static/layout.css">
    <link rel="stylesheet" href="/admin/static/controls.css">
  </head>
  <body class="{{ 'signed-in' if admin else 'signed-out' }}">
    <header class="sidebar">
      <a class="brand" href="/admin/"><img src="/admin/static/logo.svg" alt="">Tierce</a>
      {% if admin %}
        <nav>
          {% for path, label in [
            ("people", _("People")), ("roster", _("Import a roster")), ("classes", _("Classes")),
            ("book", _("Book")), ("moderation", _("Moderation")), ("ranking", _("Ranking")),
            ("crashes", _("Crash reports")),
          ] %}
            <a href="/admin/{{ path }}" {% if request.url.path.startswith("/admin/" ~ path) %}aria-current="page"{% endif %}>{{ label }}</a>
          {% endfor %}
        </nav>
      {% endif %}
      <div class="account">
        {% if admin %}<strong>{{ admin.display_name }}</strong>{% endif %}
        {{ ui.post_button("/language/en", "English", "link") if language == "fr" else ui.post_button("/language/fr", "Français", "link") }}
        {% if admin %}{{ ui.post_button("/sign-out", _("Sign out"), "link") }}{% endif %}
      </div>
    </header>
    <main>
      <div class="page-heading">
        <h1>{{ self.title() }}</h1>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {% if notice %}<p class="notice primary" role="status">{{ _(notice) }}</p>{% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
