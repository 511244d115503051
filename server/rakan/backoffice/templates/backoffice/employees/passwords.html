{% extends "backoffice/page.html" %}

{% block actions %}
  <button type="button" class="rk-button" onclick="window.print()"><span class="material-symbols-outlined" aria-hidden="true">print</span>Print</button>
  <a href="{{ return_url }}" class="rk-button rk-button-primary">Done</a>
{% endblock %}

{% block page %}
  <p class="rk-notice rk-warning">Shown only once. Hand each password to its owner in person. They choose their own when they sign in.</p>
  <div class="rk-table-frame">
    <table class="rk-table">
      <thead><tr><th>Employee</th><th>Sign-in name</th><th>One-time password</th></tr></thead>
      <tbody>
        {% for employee, password in passwords %}
          <tr><th scope="row">{{ employee.name }}</th><td>{{ employee.email }}</td><td><code class="rk-code">{{ password }}</code></td></tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endblock %}
