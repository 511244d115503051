{% extends "page.html" %}
{% block title %}Back office{% endblock %}
{% block content %}
  <h1>Back office</h1>
  <p>Sign in with your HR admin account.</p>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ next }}">
    <div role="alert">{{ form.non_field_errors }}</div>
    {% for field in form %}{{ field.label_tag }}{{ field }}{{ field.errors }}{% endfor %}
    <button type="submit" class="button">Sign in</button>
  </form>
  <a href="{% url 'forgotten-password' %}" class="link">Forgot password?</a>
{% endblock %}
