<section class="rk-card rk-stack">
  <div class="rk-row rk-spread">
    <div>
      <h2 class="rk-figure">Set up Rakan</h2>
      <p>Work down the list. You can change everything later.</p>
    </div>
    <span class="rk-chip rk-accent">{{ done_step_count }} of {{ steps|length }} done</span>
  </div>
  <ol class="rk-list">
    {% for step in steps %}
      <li>
        <a href="{{ step.url }}" class="rk-item">
          {% if step.is_done %}
            <span class="material-symbols-outlined rk-icon rk-success" role="img" aria-label="Done">check</span>
          {% else %}
            <span class="rk-icon rk-accent rk-step-number" aria-hidden="true">{{ forloop.counter }}</span>
          {% endif %}
          <span class="rk-item-text"><span class="rk-strong">{{ step.title }}</span><br>{{ step.description }}</span>
          <span class="material-symbols-outlined" aria-hidden="true">chevron_right</span>
        </a>
      </li>
    {% endfor %}
  </ol>
</section>
