import { MAX_STOPS } from '@car-meet-map/contract/routes';

export const MAX_METRES_FROM_ROAD = 500;

/** Valhalla's own `getConfig()` needs Python, and it refuses to start without every one of these. */
export function valhallaConfig(graphFolder: string, elevationFolder?: string): object {
  const costing = {
    max_distance: 5_000_000,
    max_locations: MAX_STOPS,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
  };
  return {
    logging: { type: elevationFolder ? 'std_out' : '' },
    mjolnir: {
      tile_dir: graphFolder,
      max_cache_size: 200_000_000,
      concurrency: 2,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false },
    },
    ...(elevationFolder && { additional_data: { elevation: elevationFolder } }),
    loki: {
      actions: ['route', 'locate'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_METRES_FROM_ROAD,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    odin: {},
    meili: {
      mode: 'auto',
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { size: 500, cache_size: 1000 },
    },
    service_limits: {
      auto: costing,
      pedestrian: {
        ...costing,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: { ...costing, max_contours: 0, max_time_contour: 0, max_distance_contour: 0 },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      status: { allow_verbose: false },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
    },
  };
}
