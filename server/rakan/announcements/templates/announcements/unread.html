{% extends "backoffice/page.html" %}

{% block actions %}
  {% if employees %}<a class="rk-button" href="?download" data-download>Download list</a>{% endif %}
  <a class="rk-button" href="{% url 'admin:announcements_announcement_changelist' %}">All announcements</a>
{% endblock %}

{% block page %}
  <div class="rk-card">
    <h2 class="rk-heading">{{ announcement.title }}</h2>
    <p class="rk-muted">Posted on {{ announcement.published_at|date }}. {{ employees|length }} of {{ employee_count }} staff have not opened it.</p>
  </div>
  {% if employees %}
    <div class="rk-table-frame">
      <table class="rk-table">
        <thead><tr><th>Name</th><th>Employee number</th><th>Department</th></tr></thead>
        <tbody>
          {% for employee in employees %}
            <tr><td class="rk-strong">{{ employee.name }}</td><td>{{ employee.employee_number }}</td><td>{{ employee.dept }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    <div class="rk-card rk-empty"><span class="material-symbols-outlined">done_all</span><h2>Everyone has read it</h2></div>
  {% endif %}
{% endblock %}
