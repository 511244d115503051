{% extends "page.html" %}
{% block title %}Forgot password{% endblock %}
{% block content %}
  {% if form.is_valid %}
    <h1>Check your e-mail</h1>
    <p>If {{ form.cleaned_data.email }} has an account, a link to choose a new password is on its way.</p>
  {% else %}
    <h1>Forgot password?</h1>
    <p>We will e-mail you a link to choose a new one.</p>
    <form method="post">
      {% csrf_token %}
      {{ form.email.label_tag }}{{ form.email }}{{ form.email.errors }}
      <button type="submit" class="button">Send link</button>
    </form>
  {% endif %}
  <a href="{% url 'admin:login' %}" class="link">Back to sign-in</a>
{% endblock %}
