{% load static %}<!doctype html>
<html lang="{{ language|default:'en' }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Rakan</title>
    <link rel="icon" href="{% static 'rakan/mark.svg' %}">
    <link rel="stylesheet" href="{% static 'unfold/fonts/inter/styles.css' %}">
    <link rel="stylesheet" href="{% static 'rakan/page.css' %}">
  </head>
  <body>
    <main>
      <header><img src="{% static 'rakan/mark.svg' %}" alt="" width="52" height="52">Rakan</header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
