{% extends "page.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
  {% if validlink %}
    <h1>{{ texts.title }}</h1>
    <p>{{ email }}<br>{{ texts.hint }}</p>
    <form method="post">
      {% csrf_token %}
      <input hidden autocomplete="username" value="{{ email }}">
      <label for="password">{{ texts.password }}</label>
      <input id="password" name="new_password1" type="password" autocomplete="new-password" minlength="8" required autofocus>
      <label for="confirmation">{{ texts.confirmation }}</label>
      <input id="confirmation" name="new_password2" type="password" autocomplete="new-password" required>
      {% if error %}<p class="errorlist" role="alert">{{ error }}</p>{% endif %}
      <button class="button">{{ texts.submit }}</button>
    </form>
  {% else %}
    {# An invalid link identifies nobody, so the reader's language is unknown. #}
    <h1>This link has expired</h1>
    <p>Open Rakan and tap “Forgot password?” to get a new one.</p>
    <p lang="ms">Pautan ini telah tamat tempoh. Buka Rakan dan ketik “Lupa kata laluan?” untuk mendapatkan pautan baharu.</p>
    <p lang="zh-hans">此链接已失效。请打开 Rakan，点按“忘记密码？”获取新链接。</p>
  {% endif %}
{% endblock %}
