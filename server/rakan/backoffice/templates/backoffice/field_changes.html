<ul class="rk-changes">
  {% for field in fields %}
    <li>
      <span class="rk-muted">{{ field.label }}:</span>
      {% if has_old_values %}{{ field.old_value|default:"(empty)" }} →{% endif %}
      <span class="rk-value">{{ field.new_value|default:"(empty)" }}</span>
    </li>
  {% endfor %}
</ul>
