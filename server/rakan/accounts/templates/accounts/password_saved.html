{% extends "page.html" %}
{% block title %}{{ texts.saved_title }}{% endblock %}
{% block content %}
  <h1>{{ texts.saved_title }}</h1>
  <p>{{ texts.saved_body }}</p>
  <a class="button" href="rakan://">{{ texts.open_app }}</a>
{% endblock %}
